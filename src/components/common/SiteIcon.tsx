import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { Image, Text, View } from 'react-native';
import { getTileStyle, IconTile } from 'src/components/common/IconTile';
import { useStores } from 'src/hooks/appContext';
import { TILE_SIZE } from 'src/theme/metrics';
import { useTheme } from 'src/theme/themeContext';
import { LETTER_TILE_COLORS, LIGHT_THEME } from 'src/theme/themes';
import { FONTS } from 'src/theme/typography';
import { useStore } from 'zustand';

interface SiteIconProps {
  host: string;
  size?: number;
}

function getLetterTile(host: string): { letter: string; color: string | undefined } {
  const name = host.replace(/^(www|m|[a-z]{2})\.(?=.+\.)|^\[/, '');
  const hash = [...name].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 997, 0);
  return {
    letter: name.charAt(0).toUpperCase(),
    color: LETTER_TILE_COLORS[hash % LETTER_TILE_COLORS.length],
  };
}

/** The cached favicon, or a letter tile. It never makes a request. */
export function SiteIcon({ host, size = TILE_SIZE }: SiteIconProps): ReactElement {
  const { colors } = useTheme();
  const favicon = useStore(useStores().favicons, state => state.getFavicon(host));
  const [undecodableFavicon, setUndecodableFavicon] = useState<string>();

  if (host === '') {
    return <IconTile icon={Globe} size={size} />;
  }
  if (favicon !== undefined && favicon !== undecodableFavicon) {
    // Favicons are drawn for a light background, in every theme.
    return (
      <View aria-hidden style={getTileStyle(size, LIGHT_THEME.colors.surface)}>
        <Image
          source={{ uri: favicon }}
          resizeMode="contain"
          accessibilityIgnoresInvertColors
          onError={() => setUndecodableFavicon(favicon)}
          style={{ width: size, height: size }}
        />
      </View>
    );
  }
  const { letter, color = colors.accentFill } = getLetterTile(host);
  return (
    <View aria-hidden style={getTileStyle(size, color)}>
      <Text
        allowFontScaling={false}
        style={{ color: colors.onFillText, fontFamily: FONTS.semibold, fontSize: size * 0.44 }}
      >
        {letter}
      </Text>
    </View>
  );
}
