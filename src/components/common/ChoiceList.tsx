import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from 'src/components/common/Card';
import { Icon } from 'src/components/common/Icon';
import { IconTile } from 'src/components/common/IconTile';
import { Row } from 'src/components/common/Row';

export interface Choice<Value> {
  value: Value;
  title: string;
  icon: LucideIcon;
}

interface ChoiceListProps<Value> {
  label: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function ChoiceList<Value>({
  label,
  choices,
  selectedValue,
  onChange,
}: ChoiceListProps<Value>): ReactElement {
  return (
    <Card>
      <View role="radiogroup" aria-label={label}>
        {choices.map(({ value, title, icon }, index) => (
          <Row
            key={title}
            isFirst={index === 0}
            role="radio"
            aria-checked={value === selectedValue}
            leading={<IconTile icon={icon} />}
            title={title}
            trailing={value === selectedValue && <Icon icon={Check} color="accentText" />}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </Card>
  );
}
