import Sparkles from 'lucide-react-native/icons/sparkles';

import { type AiState, type Message, useRetryAssistantQuestionMutation } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { makeStyles } from '../../theme/theme';
import { useToast } from '../base/toast/useToast';
import { useAiNotice } from './useAiNotice';

interface Props {
  question: Message;
  state: AiState;
  isOwn: boolean;
}

/** Below a question to the assistant, until it has an answer. */
export function AssistantStatus({ question: { id: messageId, roomId }, state, isOwn }: Props) {
  const styles = useStyles();
  const { showError } = useToast();
  const [requestRetry] = useRetryAssistantQuestionMutation();
  const retryQuestion = () => void requestRetry({ roomId, messageId }).unwrap().catch(showError);
  const notice = useAiNotice(
    state,
    'The assistant couldn’t answer.',
    isOwn ? retryQuestion : undefined,
  );

  if (state === 'pending') {
    return <Banner icon={Sparkles} message="The assistant is answering…" style={styles.banner} />;
  }
  return notice && <Banner icon={Sparkles} tone="warning" {...notice} style={styles.banner} />;
}

const useStyles = makeStyles(({ spacing }) => ({
  banner: { marginHorizontal: 14, marginVertical: spacing.xs },
}));
