import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, View } from 'react-native';
import { Pager } from '../../../src/services/native/Pager';

const mockSetPage = jest.fn();
const onPageSelected = jest.fn();

jest.mock('react-native-pager-view', () => {
  const { useImperativeHandle } = require('react');
  const { View: NativeView } = require('react-native');
  return function PagerView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setPage: mockSetPage }));
    return <NativeView testID="native-pager" {...props} />;
  };
});

function PagerParent({ initialIndex = 0, acceptsSwipes = true }) {
  const [pageIndex, setPageIndex] = useState(initialIndex);

  function handlePageSelected(selectedIndex) {
    onPageSelected(selectedIndex);
    if (acceptsSwipes) {
      setPageIndex(selectedIndex);
    }
  }

  return (
    <>
      <Pager pageIndex={pageIndex} onPageSelected={handlePageSelected}>
        {[0, 1, 2, 3].map(index => (
          <View key={index} />
        ))}
      </Pager>
      <Button title="Next" onPress={() => setPageIndex(pageIndex + 1)} />
    </>
  );
}

function pressNext() {
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
}

function emitPageSelected(position) {
  fireEvent(screen.getByTestId('native-pager'), 'pageSelected', { nativeEvent: { position } });
}

function emitScrollState(pageScrollState) {
  fireEvent(screen.getByTestId('native-pager'), 'pageScrollStateChanged', {
    nativeEvent: { pageScrollState },
  });
}

function swipeToPage(position) {
  emitScrollState('dragging');
  emitScrollState('settling');
  emitPageSelected(position);
  emitScrollState('idle');
}

beforeEach(() => jest.clearAllMocks());

test('opens at pageIndex without sliding', () => {
  render(<PagerParent initialIndex={2} />);

  expect(screen.getByTestId('native-pager')).toHaveProp('initialPage', 2);
  expect(mockSetPage).not.toHaveBeenCalled();
});

test('does not report the selection event of the mount', () => {
  render(<PagerParent />);

  emitPageSelected(0);

  expect(onPageSelected).not.toHaveBeenCalled();
});

test('slides once when pageIndex changes', () => {
  render(<PagerParent />);

  pressNext();
  emitPageSelected(1);
  emitScrollState('idle');

  expect(mockSetPage.mock.calls).toEqual([[1]]);
});

test('reports the page that a swipe selects', () => {
  render(<PagerParent />);

  swipeToPage(1);

  expect(onPageSelected.mock.calls).toEqual([[1]]);
});

test('does not slide again after a swipe', () => {
  render(<PagerParent />);

  swipeToPage(1);

  expect(mockSetPage).not.toHaveBeenCalled();
});

test('does not report the late events of quick arrow presses as swipes', () => {
  render(<PagerParent />);
  swipeToPage(1);
  onPageSelected.mockClear();

  pressNext();
  pressNext();
  emitPageSelected(2);
  emitPageSelected(3);

  expect(onPageSelected).not.toHaveBeenCalled();
});

test('reports a swipe that interrupts a slide', () => {
  render(<PagerParent />);

  pressNext();
  swipeToPage(2);

  expect(onPageSelected.mock.calls).toEqual([[2]]);
});

test('slides again when an interrupted slide ends on the previous page', () => {
  render(<PagerParent />);

  pressNext();
  emitScrollState('dragging');
  emitScrollState('idle');

  expect(mockSetPage.mock.calls).toEqual([[1], [1]]);
});

test('slides back when the parent keeps pageIndex after a swipe', () => {
  render(<PagerParent acceptsSwipes={false} />);

  swipeToPage(1);

  expect(mockSetPage).toHaveBeenLastCalledWith(0);
});

test('reports a page that consecutive swipes pass without settling', () => {
  render(<PagerParent />);

  emitScrollState('dragging');
  fireEvent(screen.getByTestId('native-pager'), 'pageScroll', {
    nativeEvent: { position: 1, offset: 0.1 },
  });

  expect(onPageSelected.mock.calls).toEqual([[1]]);
});
