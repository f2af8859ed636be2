import { Platform } from 'react-native';
import Share from 'react-native-share';
import { systemShareService } from './systemShareService';

jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {
    isPackageInstalled: jest.fn(),
    shareSingle: jest.fn(),
    open: jest.fn(),
  },
  Social: { Email: 'email' },
}));

const EMAIL = { subject: 'Alpha – Abe', body: 'hello' };
const OPTIONS = { subject: 'Alpha – Abe', message: 'hello' };

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

function stubAndroid({ hasGmail }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  Share.isPackageInstalled.mockResolvedValue({ isInstalled: hasGmail });
}

it('opens a mail draft on iOS', async () => {
  await systemShareService.shareEmail(EMAIL);

  expect(Share.shareSingle).toHaveBeenCalledWith({
    ...OPTIONS,
    social: 'email',
  });
  expect(Share.open).not.toHaveBeenCalled();
});

it('opens a share sheet that may be cancelled on iOS without a mail account', async () => {
  Share.shareSingle.mockRejectedValue(
    new Error('Mail services are not available.'),
  );

  await systemShareService.shareEmail(EMAIL);

  expect(Share.open).toHaveBeenCalledWith({ ...OPTIONS, failOnCancel: false });
});

it.each([true, false])(
  'opens Gmail on Android only if it is installed (%s)',
  async hasGmail => {
    stubAndroid({ hasGmail });

    await systemShareService.shareEmail(EMAIL);

    expect(Share.shareSingle).toHaveBeenCalledTimes(hasGmail ? 1 : 0);
    expect(Share.open).toHaveBeenCalledTimes(hasGmail ? 0 : 1);
  },
);

it('rejects when the share sheet fails too', async () => {
  stubAndroid({ hasGmail: false });
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(systemShareService.shareEmail(EMAIL)).rejects.toThrow(
    'not_available',
  );
});
