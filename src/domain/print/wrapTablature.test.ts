import fc from 'fast-check';
import { wrapTablature } from './wrapTablature';

it('leaves a staff that fits unchanged', () => {
  const lines = ['  Am', 'e|--0--|', 'B|--1--| x2'];

  expect(wrapTablature(lines, 20)).toEqual([lines]);
});

it('breaks at a bar line and repeats the string names', () => {
  const lines = [
    '    Am    C     G',
    'e|--0--|--1--|--2--|',
    'B|--3--|--4--|--5--|',
  ];

  expect(wrapTablature(lines, 16)).toEqual([
    ['    Am    C   ', 'e|--0--|--1--|', 'B|--3--|--4--|'],
    ['    G', 'e|--2--|', 'B|--5--|'],
  ]);
});

it('does not cut a fret number in a staff without bar lines', () => {
  expect(wrapTablature(['e|-------12--'], 10)).toEqual([
    ['e|-------'],
    ['e|12--'],
  ]);
});

it('keeps the reading order of staves without a blank line between them', () => {
  const createStaff = bars =>
    ['G', 'D', 'A', 'E'].map(name => `${name}|${bars}`);

  const systems = wrapTablature(
    [...createStaff('--1--|--2--|'), ...createStaff('--3--|--4--|')],
    10,
  );

  expect(systems).toEqual(
    [1, 2, 3, 4].map(fret => createStaff(`--${fret}--|`)),
  );
});

it('fits any staff and keeps the frets of each string in order', () => {
  const cell = fc.constantFrom('---', '-7-', '12-', '5h7', '--|');
  fc.assert(
    fc.property(
      fc.array(fc.tuple(cell, cell), { maxLength: 120, size: 'max' }),
      columns => {
        const lines = ['e|--', 'B|--'].map(
          (label, index) => label + columns.map(cells => cells[index]).join(''),
        );

        const systems = wrapTablature(lines, 40);

        expect(systems.flat().filter(line => line.length > 40)).toEqual([]);
        expect(
          lines.map(
            (line, index) =>
              line.slice(0, 2) +
              systems.map(system => system[index].slice(2)).join(''),
          ),
        ).toEqual(lines);
      },
    ),
  );
});
