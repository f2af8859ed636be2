import { getDockLayout } from './dockLayout';

describe('getDockLayout', () => {
  it.each([
    [390, 844, 220, 'stack', 220],
    [390, 844, 900, 'stack', 390],
    [834, 1194, 220, 'row', 220],
    [834, 1194, 400, 'stack', 400],
    [1194, 834, 900, 'row', 464],
    [914, 834, 900, 'stack', 384],
    [320, 500, 220, 'stack', 200],
    [844, 390, 400, 'sidebar', 200],
  ])(
    'in %d×%d with a preferred height of %d is a %s with a player %d high',
    (
      availableWidth,
      windowHeight,
      preferredPlayerHeight,
      arrangement,
      playerHeight,
    ) => {
      expect(
        getDockLayout({
          availableWidth,
          windowHeight,
          preferredPlayerHeight,
          isShortWindow: windowHeight < 500,
        }),
      ).toMatchObject({ arrangement, playerHeight });
    },
  );
});
