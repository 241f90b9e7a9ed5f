import PresetScrollView from '@react-native/jest-preset/jest/mocks/ScrollView';

/** Adds a view tag to React Native's own mock. Reanimated subscribes to scroll events by that tag. */
export default class ScrollViewMock extends PresetScrollView {
  getScrollableNode() {
    return 1;
  }
}
