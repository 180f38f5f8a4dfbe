import { scrubCrashEvent } from './scrubCrashEvent';

const stacktrace = { frames: [{ filename: 'main.jsbundle', lineno: 1 }] };
const event = {
  message: 'door 4821',
  breadcrumbs: [{ message: 'door 4821' }],
  contexts: { state: { lat: 43.7731 }, os: { name: 'iOS' } },
  extra: { lat: 43.7731 },
  request: { headers: { Authorization: 'Bearer secret-token' } },
  exception: {
    values: [{ type: 'SyntaxError', value: 'Unexpected token in "door 4821"', stacktrace }],
  },
};

it('removes content, tokens and positions', () => {
  expect(JSON.stringify(scrubCrashEvent(event))).not.toMatch(/door 4821|secret-token|43\.7731/);
});

it('keeps the error type and stack trace', () => {
  expect(scrubCrashEvent(event).exception.values).toEqual([{ type: 'SyntaxError', stacktrace }]);
});
