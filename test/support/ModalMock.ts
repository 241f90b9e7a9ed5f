import PresetModal from '@react-native/jest-preset/jest/mocks/Modal';

/** Adds the `onDismiss` event of iOS to React Native's own mock. */
export default class ModalMock extends PresetModal {
  componentDidUpdate(previousProps) {
    if (previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }
}
