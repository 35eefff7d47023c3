import { Platform } from 'react-native';
import { fire, launch, launchAs, openTab, press, pressBack, screen } from './support/app';

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

describeOnAndroid("Android's back button", () => {
  test('closes a screen, then returns to Home, and only then leaves the app', async () => {
    await launchAs();
    await openTab('Profile');
    await press('Upgrade to Pro');
    expect(screen.getByText('Learn without limits')).toBeOnTheScreen();

    expect(await pressBack()).toBe(true);
    expect(screen.queryByText('Learn without limits')).toBeNull();
    expect(screen.getByTestId('tab-Profile')).toBeSelected();
    expect(await pressBack()).toBe(true);
    expect(screen.getByTestId('tab-Home')).toBeSelected();
    expect(await pressBack()).toBe(false);
  });

  test('closes a sheet without doing what it asks', async () => {
    await launchAs();
    await openTab('Profile');
    await press('Delete account');
    await fire(screen.getByText('Delete your account?'), 'requestClose');
    expect(screen.queryByText('Delete your account?')).toBeNull();
    expect(screen.getByTestId('tab-Profile')).toBeSelected();
  });

  test('steps back through the first slides', async () => {
    await launch();
    await press('Continue');
    expect(await pressBack()).toBe(true);
    expect(screen.getByText('Understand real English, line by line')).toBeOnTheScreen();
    expect(await pressBack()).toBe(false);
  });
});
