import { Component } from 'react';

import { sidewaysPhoto } from '../../support/sidewaysPhoto';
import { cameraShot } from './cameraShot';

/** The native view beneath expo-camera's own. */
export class CameraView extends Component<{ onCameraReady(): void }> {
  componentDidMount() {
    this.props.onCameraReady();
  }

  async takePicture() {
    return { uri: cameraShot(await sidewaysPhoto(800, 600)) };
  }

  render() {
    return null;
  }
}
