import { isDuplicateOption, toNewPoll } from './pollForm';

function createOptions(texts, correctText?) {
  return texts.map(text => ({ text, isCorrect: text === correctText }));
}

const quizValues = {
  isQuiz: true,
  question: 'Which gate?',
  options: createOptions(['A', ' ', 'C'], 'C'),
  durationSec: null,
};

it('keeps the correct option when a blank row before it is dropped', () => {
  expect(toNewPoll(quizValues)).toMatchObject({ options: ['A', 'C'], correctIndex: 1 });
});

it('omits correctIndex after a switch from quiz to poll', () => {
  expect(toNewPoll({ ...quizValues, isQuiz: false }).correctIndex).toBeUndefined();
});

it('sends the time limit as a duration', () => {
  const newPoll = toNewPoll({ ...quizValues, durationSec: 30 });

  expect(newPoll.durationSec).toBe(30);
});

it('treats options that differ only in spaces as duplicates', () => {
  expect(isDuplicateOption(createOptions(['Gate A', ' Gate  A']), 1)).toBe(true);
});
