import Sparkles from 'lucide-react-native/icons/sparkles';

import { type AiState, type Message, useRetryAssistantQuestionMutation } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { makeStyles } from '../../theme/theme';
import { useCurrentUser } from '../base/session/useCurrentUser';
import { useToast } from '../base/toast/useToast';
import { AiConsentBanner } from './AiConsentBanner';
import { useAiNotice } from './useAiNotice';

const PROGRESS_MESSAGES = {
  pending: 'The assistant is answering…',
  delayed: 'The AI service is busy. The answer will follow.',
};

interface Props {
  question: Message;
  state: AiState;
  isOwn: boolean;
}

/** Below a question to the assistant, until it has an answer. */
export function AssistantStatus({ question: { id: messageId, roomId }, state, isOwn }: Props) {
  const styles = useStyles();
  const { aiConsent } = useCurrentUser();
  const { showError } = useToast();
  const [requestRetry] = useRetryAssistantQuestionMutation();
  const retryQuestion = () => void requestRetry({ roomId, messageId }).unwrap().catch(showError);
  const notice = useAiNotice(
    state,
    'The assistant couldn’t answer.',
    isOwn ? retryQuestion : undefined,
  );

  if (state === 'pending' || state === 'delayed') {
    return <Banner icon={Sparkles} message={PROGRESS_MESSAGES[state]} style={styles.banner} />;
  }
  if (state === 'consent_required' && isOwn && !aiConsent) {
    return <AiConsentBanner onAllow={retryQuestion} style={styles.banner} />;
  }
  return notice && <Banner icon={Sparkles} tone="warning" {...notice} style={styles.banner} />;
}

const useStyles = makeStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
}));
