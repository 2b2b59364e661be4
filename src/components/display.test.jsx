import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, PixelRatio, StyleSheet, Text } from 'react-native';

import { renderComponent } from '../../test/support/renderComponent';
import { BUCKET_ICONS, getBucketIcon } from '../constants/bucketIcons';
import { typography } from '../constants/theme';
import { useMemberName } from '../hooks/useMemberName';
import Amount from './amounts/Amount';
import HideAmountsButton from './amounts/HideAmountsButton';
import AppText from './AppText';
import Avatar from './members/Avatar';
import ProgressBar from './ProgressBar';
import ThemeProvider from './ThemeProvider';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('appearance "%s" sets the native colour scheme to "%s"', (appearance, expectedScheme) => {
  const nativeAppearance = { setColorScheme: jest.fn() };

  renderComponent(<ThemeProvider />, { preferences: { appearance }, services: { nativeAppearance } });

  expect(nativeAppearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

describe('AppText', () => {
  test.each([
    [1, 2],
    [2, undefined],
  ])('at font scale %d limits its lines to %s', (fontScale, expectedLineCount) => {
    const getFontScale = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    renderComponent(<AppText maxLineCount={2}>Visa card</AppText>);
    getFontScale.mockRestore();

    expect(screen.getByText('Visa card').props.numberOfLines).toBe(expectedLineCount);
  });
});

describe('Amount', () => {
  const getFontSize = (text) => StyleSheet.flatten(screen.getByText(text).props.style).fontSize;

  test.each(Object.keys(typography))('keeps the font size of variant %s when it fits', (variant) => {
    renderComponent(<Amount amount={1860_25} variant={variant} maxWidth={240} />);

    expect(getFontSize('$1,860.25')).toBe(typography[variant].fontSize);
  });

  test('shrinks when it would overflow', () => {
    renderComponent(<Amount amount={10_000_000_00} variant="display" maxWidth={240} />);

    expect(getFontSize('$10,000,000.00')).toBeLessThan(typography.display.fontSize);
  });

  test('shrinks no further than caption size', () => {
    renderComponent(<Amount amount={10_000_000_00} maxWidth={60} />);

    expect(getFontSize('$10,000,000.00')).toBe(typography.caption.fontSize);
  });

  test('keeps its row size for the largest balance in a 320-point window', () => {
    const getDimensions = jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, fontScale: 1 });
    renderComponent(<Amount amount={10_000_000_00} />);
    getDimensions.mockRestore();

    expect(getFontSize('$10,000,000.00')).toBe(typography.label.fontSize);
  });

  test('is masked, for screen readers too, after "Hide amounts"', () => {
    renderComponent(
      <>
        <HideAmountsButton />
        <Amount amount={1860_25} />
      </>,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Hide amounts' }));

    expect(screen.getByLabelText('Amount hidden')).toHaveTextContent('$••••');
  });
});

describe('members', () => {
  const ALEX = { id: 'alex', displayName: 'Alex' };
  const SAM = { id: 'sam', displayName: 'Sam' };

  function buildPlan(profiles) {
    return { userId: 'alex', household: { memberIds: ['alex', 'sam'] }, records: { profiles } };
  }

  function MemberName({ memberId }) {
    const getMemberName = useMemberName();
    return <Text>{getMemberName(memberId)}</Text>;
  }

  test.each([
    { memberId: 'sam', profiles: [SAM], expectedName: 'Sam' },
    { memberId: null, profiles: [], expectedName: 'Joint' },
    { memberId: 'sam', profiles: [], expectedName: 'Your partner' },
    { memberId: 'alex', profiles: [], expectedName: 'New member' },
    { memberId: 'kim', profiles: [{ id: 'kim', displayName: 'Kim' }], expectedName: 'Former partner' },
  ])('names member $memberId "$expectedName"', ({ memberId, profiles, expectedName }) => {
    renderComponent(<MemberName memberId={memberId} />, { plan: buildPlan(profiles) });

    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  test('shows both initials in a joint avatar', () => {
    renderComponent(<Avatar memberId={null} />, { plan: buildPlan([ALEX, SAM]) });

    expect(screen.root).toHaveTextContent('AS');
  });
});

test.each([
  [-0.2, 0],
  [NaN, 0],
  [0.21, 21],
  [1.4, 100],
])('ProgressBar reports a progress of %d as %d percent', (progress, expectedPercent) => {
  renderComponent(<ProgressBar progress={progress} label="Paid off" />);

  expect(screen.getByRole('progressbar', { name: 'Paid off' })).toHaveAccessibilityValue({
    now: expectedPercent,
  });
});

test('a bucket with an unknown icon key gets the default icon of its kind', () => {
  expect(getBucketIcon({ icon: 'sailboat', kind: 'savings' })).toBe(BUCKET_ICONS.savings);
});
