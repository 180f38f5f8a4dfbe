import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../../../components/Button';
import { FormTextField } from '../../../../components/FormTextField';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { createTextValidator } from '../../../../utils/text';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import {
  EMPTY_OPTION,
  isDuplicateOption,
  listFilledOptions,
  type PollFormValues,
} from '../lib/pollForm';

export function PollOptionFields({ form }: { form: UseFormReturn<PollFormValues> }) {
  const styles = useStyles();
  const { pollMinOptionCount, pollMaxOptionCount, pollOptionMaxLength } =
    useCurrentUser().inputLimits;
  const { control, clearErrors, getValues, setFocus, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const [isQuiz, options] = useWatch({ control, name: ['isQuiz', 'options'] });
  const validateText = createTextValidator(
    `Fill in at least ${pollMinOptionCount} options.`,
    pollOptionMaxLength,
  );

  function validateOption(text: string, index: number) {
    const currentOptions = getValues('options');
    if (!text.trim() && listFilledOptions(currentOptions).length >= pollMinOptionCount) {
      return true;
    }
    return isDuplicateOption(currentOptions, index)
      ? 'This option is already listed.'
      : validateText(text);
  }

  function markCorrect(correctIndex: number) {
    fields.forEach((_, index) => setValue(`options.${index}.isCorrect`, index === correctIndex));
    clearErrors('root');
  }

  return (
    <View style={styles.container}>
      <SectionHeader title={isQuiz ? 'Options · mark the correct one' : 'Options'} />
      {fields.map((field, index) => {
        const label = `Option ${index + 1}`;
        const isCorrect = options[index]?.isCorrect ?? false;
        const isLast = index === fields.length - 1;
        return (
          <View key={field.id} style={styles.row}>
            {isQuiz && (
              <Touchable
                role="radio"
                aria-label={`${label} is correct`}
                aria-checked={isCorrect}
                onPress={() => markCorrect(index)}
                style={styles.radio}
              >
                <Icon
                  icon={isCorrect ? CircleCheck : Circle}
                  size={24}
                  color={isCorrect ? 'receive' : 'onSurfaceVariant'}
                />
              </Touchable>
            )}
            <View style={styles.field}>
              <FormTextField
                control={control}
                name={`options.${index}.text`}
                rules={{ validate: text => validateOption(text, index) }}
                label={label}
                isLabelHidden
                placeholder={label}
                enterKeyHint={isLast ? 'done' : 'next'}
                submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                onSubmitEditing={isLast ? undefined : () => setFocus(`options.${index + 1}.text`)}
                trailing={
                  fields.length > pollMinOptionCount && (
                    <IconButton
                      icon={X}
                      label={`Remove option ${index + 1}`}
                      variant="plain"
                      onPress={() => remove(index)}
                    />
                  )
                }
              />
            </View>
          </View>
        );
      })}
      {fields.length < pollMaxOptionCount && (
        <Button
          label="Add option"
          icon={Plus}
          variant="tonal"
          size="compact"
          onPress={() => append(EMPTY_OPTION)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  radio: { width: MIN_TOUCH_SIZE, height: 52, justifyContent: 'center', paddingLeft: 6 },
  field: { flex: 1 },
}));
