/** Fails a test that logs a warning or an error. A test that expects one mocks the method. */
import { format } from 'node:util';

const messages: string[] = [];

for (const method of ['warn', 'error'] as const) {
  console[method] = (...values) => void messages.push(format(...values));
}

afterEach(() => expect(messages.splice(0)).toEqual([]));
