import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { Circle } from 'react-native-svg';
import { SvgPicture } from '@/components/illustrations/SvgPicture';

const XML = '<svg viewBox="-5 -5 10 10"><circle r="5"/></svg>';

function renderPicture(os: 'ios' | 'android', version: string | number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  render(<SvgPicture xml={XML} width={40} height={40} />);
}

afterEach(() => jest.restoreAllMocks());

describe('SvgPicture', () => {
  it('is one Base64 image from Android 9', () => {
    renderPicture('android', 28);

    const [header, data] = screen.UNSAFE_getByType(Image).props.source.uri.split(',');

    expect(header).toBe('data:image/svg+xml;base64');
    expect(Buffer.from(data, 'base64').toString()).toBe(XML);
    expect(screen.UNSAFE_queryByType(Circle)).toBeNull();
  });

  it('clears the previous image when a list recycles it', () => {
    renderPicture('android', 28);
    const previousKey = screen.UNSAFE_getByType(Image).props.recyclingKey;

    screen.rerender(<SvgPicture xml={XML.replace('r="5"', 'r="4"')} width={40} height={40} />);

    expect(screen.UNSAFE_getByType(Image).props.recyclingKey).not.toBe(previousKey);
  });

  it.each([
    ['android', 27],
    ['ios', '26.0'],
  ] as const)('renders each element on %s %s', (os, version) => {
    renderPicture(os, version);

    expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(1);
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });
});
