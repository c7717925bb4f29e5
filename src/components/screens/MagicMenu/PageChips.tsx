import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Monitor from 'lucide-react-native/icons/monitor';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from 'src/components/common/AppPressable';
import { Icon } from 'src/components/common/Icon';
import { ThemedText } from 'src/components/common/ThemedText';
import type { SiteControls } from 'src/domain/siteControls/siteControls';
import { useStores } from 'src/hooks/appContext';
import type { ActivePage } from 'src/hooks/useActivePage';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useSetting } from 'src/hooks/useSetting';
import { useAppNavigation } from 'src/routes/routeTypes';
import { MIN_TARGET_SIZE, RADII, SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';
import { useStore } from 'zustand';

interface PageChipProps {
  icon: LucideIcon;
  title: string;
  /** Makes the chip a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function PageChip({ icon, title, isOn, isDisabled, onPress }: PageChipProps): ReactElement {
  const styles = useStyles();
  // With icons, the three chips would need two lines on a narrow screen.
  const { isNarrow } = useScreenLayout();
  const color = isOn ? 'accentText' : 'primaryText';
  return (
    <AppPressable
      role={isOn === undefined ? 'button' : 'switch'}
      label={title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isOn && styles.activeChip]}
    >
      {!isNarrow && <Icon icon={icon} color={color} size={16} />}
      <ThemedText variant="label" color={color}>
        {title}
      </ThemedText>
    </AppPressable>
  );
}

function useIsArticle({ tabId, url, isLoaded }: ActivePage): boolean {
  const { checkIsArticle } = useStores().articles.getState();
  const [articleUrl, setArticleUrl] = useState<string | null>(null);
  useEffect(() => {
    if (isLoaded) {
      void checkIsArticle(tabId).then(isArticle => isArticle && setArticleUrl(url));
    }
  }, [checkIsArticle, tabId, url, isLoaded]);
  return articleUrl === url;
}

export function PageChips({ page }: { page: ActivePage }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { blocking, pageController, siteControls } = useStores();
  const { tabId, url, host, isPrivate } = page;
  const isArticle = useIsArticle(page);
  const hasRules = useStore(blocking, state => state.ruleSet !== null);
  const canBlock = useSetting('adBlockOn') && hasRules;
  const { getSiteControls, updateSiteControls } = useStore(siteControls);
  const { isAdBlockOff, isDesktop } = getSiteControls(host, isPrivate);
  const isBlocking = canBlock && !isAdBlockOff;

  function applyControls(changes: Partial<SiteControls>): void {
    updateSiteControls(host, isPrivate, changes);
    pageController.reload();
    navigation.goBack();
  }

  return (
    <View style={styles.chips}>
      <PageChip
        icon={BookOpen}
        title="Reader"
        isDisabled={!isArticle}
        onPress={() => navigation.replace('Reader', { tabId, url })}
      />
      <PageChip
        icon={Monitor}
        title="Desktop"
        isOn={isDesktop}
        onPress={() => applyControls({ isDesktop: !isDesktop })}
      />
      <PageChip
        icon={isBlocking ? ShieldCheck : ShieldOff}
        title={isBlocking ? 'Ads blocked' : 'Ads allowed'}
        isOn={isBlocking}
        isDisabled={!canBlock}
        onPress={() => applyControls({ isAdBlockOff: !isAdBlockOff })}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  activeChip: { backgroundColor: colors.accentTint },
}));
