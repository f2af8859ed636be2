import fc from 'fast-check';
import { parsePlayerEvent } from './protocol';

describe('parsePlayerEvent', () => {
  it('reads a valid event', () => {
    expect(parsePlayerEvent('{"type":"error","code":150}')).toEqual({
      type: 'error',
      code: 150,
    });
  });

  it.each([
    undefined,
    '',
    '{"type":',
    'null',
    '{"type":"unknown"}',
    '{"type":"error","code":"150"}',
    '{"type":"status","timeSeconds":null}',
    '{"type":"rateStepUnsupported","availableRates":[]}',
  ])('returns null for %j', message => {
    expect(parsePlayerEvent(message)).toBeNull();
  });

  it('returns null for arbitrary text and JSON', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.json()), message => {
        expect(parsePlayerEvent(message)).toBeNull();
      }),
    );
  });
});
