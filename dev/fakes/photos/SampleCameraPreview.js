import {useEffect, useImperativeHandle, useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {SAMPLE_PHOTO_ASSETS} from '../../seed/samplePhotoAssets';

/** A camera preview that shows a sample photo, and the next one after each capture. */
export function SampleCameraPreview({ref, onStarted}) {
  const [captureCount, setCaptureCount] = useState(0);
  const [scale, setScale] = useState(1);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const uri = SAMPLE_PHOTO_ASSETS[captureCount % SAMPLE_PHOTO_ASSETS.length];

  useEffect(onStarted, [onStarted]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      setCaptureCount(captureCount + 1);
      return uri;
    },
    focusOnPoint: async () => {},
    setZoom: async zoom => setScale(zoom),
    setTorch: async isOn => setIsTorchOn(isOn),
  }));

  return <Image source={{uri}} style={[StyleSheet.absoluteFill, isTorchOn && styles.torch, {transform: [{scale}]}]} />;
}

const styles = StyleSheet.create({
  torch: {filter: 'brightness(1.12)'},
});
