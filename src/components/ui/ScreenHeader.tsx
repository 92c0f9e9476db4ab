import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

import { Dot } from './Dot';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A status dot before the subtitle. */
  statusColor?: ColorName;
  hasBackButton?: boolean;
  /** Makes the title a button, with a chevron. */
  titleAction?: { hint: string; onPress: () => void };
  trailing?: ReactNode;
}

function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.back}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
    </View>
  );
}

export function ScreenHeader({
  title,
  subtitle,
  statusColor,
  hasBackButton = false,
  titleAction,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const titles = (
    <>
      <View style={styles.line}>
        <Text
          role={titleAction ? undefined : 'heading'}
          variant={hasBackButton ? 'heading' : 'title'}
          numberOfLines={1}
          style={styles.shrink}
        >
          {title}
        </Text>
        {titleAction && <Icon name="chevron-down" size={24} />}
      </View>
      {subtitle && (
        <View style={styles.line}>
          {statusColor && <Dot color={statusColor} />}
          <Text variant="caption" numberOfLines={2} style={styles.shrink}>
            {subtitle}
          </Text>
        </View>
      )}
    </>
  );
  return (
    <View style={styles.header}>
      {hasBackButton && <BackButton />}
      {titleAction ? (
        <Touchable
          accessibilityHint={titleAction.hint}
          onPress={() => titleAction.onPress()}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING / 2,
    paddingLeft: GUTTER + SPACING / 2,
    paddingRight: GUTTER,
    paddingTop: 1.5 * SPACING,
    paddingBottom: SPACING,
  },
  back: { marginLeft: -1.5 * SPACING },
  titles: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
});
