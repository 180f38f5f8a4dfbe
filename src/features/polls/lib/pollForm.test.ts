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
  expect(toNewPoll(quizValues, 0)).toMatchObject({ options: ['A', 'C'], correctIndex: 1 });
});

it('omits correctIndex after a switch from quiz to poll', () => {
  expect(toNewPoll({ ...quizValues, isQuiz: false }, 0).correctIndex).toBeUndefined();
});

it("counts the time limit from the server's time", () => {
  const newPoll = toNewPoll({ ...quizValues, durationSec: 30 }, Date.parse('2030-01-01T10:00:00Z'));

  expect(newPoll.closesAt).toBe('2030-01-01T10:00:30.000Z');
});

it('treats options that differ only in spaces as duplicates', () => {
  expect(isDuplicateOption(createOptions(['Gate A', ' Gate  A']), 1)).toBe(true);
});
