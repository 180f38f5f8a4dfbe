import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { AiState, Language } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { MenuSheet } from '../../../components/MenuSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles, useTheme } from '../../../theme/theme';
import { useAiNotice } from '../../assistant/useAiNotice';
import { LANGUAGE_NAMES } from '../lib/recordingLabels';

const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

interface Props {
  language: Language | null;
  state: AiState;
  onSelect: (language: Language | null) => void;
}

export function LanguagePicker({ language, state, onSelect }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const notice = useAiNotice(state, 'The translation failed.', () => onSelect(language));
  const label = language ? LANGUAGE_NAMES[language][0] : 'Translate';

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={language ? `Language, ${label}` : label}
          onPress={() => setIsOpen(true)}
          style={styles.target}
        >
          <View style={styles.chip}>
            <Icon icon={Languages} size={16} color="primary" />
            <Text variant="label" color="primary" maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
            <Icon icon={ChevronDown} size={16} color="primary" />
          </View>
        </Touchable>
        {(state === 'pending' || state === 'delayed') && (
          <View role="status" aria-live="polite" style={styles.row}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
              {state === 'pending' ? 'Translating…' : 'Waiting for AI…'}
            </Text>
          </View>
        )}
      </View>
      {notice && <Banner icon={Languages} tone="warning" {...notice} />}
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Translate"
        items={[
          {
            title: 'Original',
            subtitle: 'As it was spoken',
            isSelected: language === null,
            onPress: () => onSelect(null),
          },
          ...LANGUAGES.map(option => ({
            title: LANGUAGE_NAMES[option].join(' · '),
            isSelected: option === language,
            onPress: () => onSelect(option),
          })),
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
