import {ImageManipulator} from 'expo-image-manipulator';
import {imageConverter} from '../imageConverter';

jest.mock('expo-image-manipulator', () => ({ImageManipulator: {manipulate: jest.fn()}, SaveFormat: {JPEG: 'jpeg'}}));

const OPTIONS = {quality: 0.8, getTargetSize: ({width, height}) => ({width: width / 2, height: height / 2})};

function mockManipulator() {
  const image = {width: 3024, height: 4032, saveAsync: jest.fn(), release: jest.fn()};
  const context = {renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn()};
  ImageManipulator.manipulate.mockReturnValue(context);
  return {context, image};
}

test('resizes from the decoded size and saves a JPEG', async () => {
  const {context, image} = mockManipulator();
  await imageConverter.convertToJpeg('file:///source.heic', OPTIONS);
  expect(context.resize).toHaveBeenCalledWith({width: 1512, height: 2016});
  expect(image.saveAsync).toHaveBeenCalledWith({format: 'jpeg', compress: 0.8});
});

test('releases both images and the context when saving fails', async () => {
  const {context, image} = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));
  await expect(imageConverter.convertToJpeg('file:///source.heic', OPTIONS)).rejects.toThrow('No space');
  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});
