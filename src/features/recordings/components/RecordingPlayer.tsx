import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Recording } from '../../../api/generated';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { getTextCaveat } from '../lib/getTextCaveat';
import { usePlayback } from '../usePlayback';
import { useTranslation } from '../useTranslation';
import { ChapterList } from './ChapterList';
import { DeleteRecordingButton } from './DeleteRecordingButton';
import { LanguagePicker } from './LanguagePicker';
import { MissingText } from './MissingText';
import { PlayerCard } from './PlayerCard';
import { SummaryCard } from './SummaryCard';
import { TranscriptList } from './TranscriptList';

const MIN_REGULAR_HEIGHT = 700;

const TABS = [
  { value: 'summary', label: 'Summary' },
  { value: 'chapters', label: 'Chapters' },
  { value: 'transcript', label: 'Transcript' },
] as const;

export function RecordingPlayer({
  recording,
  mediaUrl,
}: {
  recording: Recording;
  mediaUrl: string;
}) {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('summary');
  const { playback, playerElement } = usePlayback(mediaUrl, recording.durationSec);
  const { language, selectLanguage, state, translatedRecording } = useTranslation(recording);
  const { summary, chapters, transcript } = translatedRecording;
  const isLandscape = width > height;
  const isTextComplete = recording.aiState === 'ready';
  const showsTranscript = tab === 'transcript' && transcript.length > 0;
  const caveat = (isTextComplete || showsTranscript) && getTextCaveat(recording, language);

  function renderOverview() {
    if (tab === 'summary' && summary) {
      return <SummaryCard summary={summary} />;
    }
    if (tab === 'chapters' && chapters.length > 0) {
      return <ChapterList chapters={chapters} playback={playback} />;
    }
    return <MissingText recording={recording} textName={tab} />;
  }

  return (
    <View style={[styles.fill, isLandscape && styles.landscape]}>
      {playerElement}
      <View style={[styles.player, isLandscape && styles.fill]}>
        <PlayerCard
          recording={translatedRecording}
          playback={playback}
          isCompact={height / fontScale < MIN_REGULAR_HEIGHT}
        />
      </View>
      <View style={styles.fill}>
        <View style={styles.toolbar}>
          <SegmentedControl
            label="Recording sections"
            options={TABS}
            value={tab}
            onChange={setTab}
          />
          {isTextComplete && transcript.length > 0 && (
            <LanguagePicker language={language} state={state} onSelect={selectLanguage} />
          )}
          {caveat && (
            <Text variant="caption" color="warning" align="center" maxFontSizeMultiplier={1.4}>
              {caveat}
            </Text>
          )}
        </View>
        {showsTranscript ? (
          <TranscriptList recording={translatedRecording} playback={playback} />
        ) : (
          <ScrollView key={tab} contentContainerStyle={styles.overview}>
            {renderOverview()}
            {tab === 'summary' && <DeleteRecordingButton recording={recording} />}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' },
  player: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  toolbar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  overview: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
