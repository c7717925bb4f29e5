import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ScreenFrame, type TitledScreenProps } from 'src/components/common/ScreenFrame';

interface ScrollScreenProps extends TitledScreenProps {
  children: ReactNode;
}

export function ScrollScreen({ children, ...frameProps }: ScrollScreenProps): ReactElement {
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={(titleArea, scrollProps) => (
        <ScrollView {...scrollProps}>
          {titleArea}
          {children}
        </ScrollView>
      )}
    />
  );
}
