import ImageLabeling from '@react-native-ml-kit/image-labeling';
import { File, Paths } from 'expo-file-system';
import { imageLabeler } from '@/adapters/native/image-labeler';

jest.mock('@react-native-ml-kit/image-labeling', () => ({ label: jest.fn() }));

beforeEach(() => ImageLabeling.label.mockReset());

describe('imageLabeler', () => {
  it("returns the model's labels", async () => {
    const file = new File(Paths.cache, 'proof.jpg');
    file.write('pixels');
    ImageLabeling.label.mockResolvedValue([{ text: 'Cat', confidence: 0.9, index: 118 }]);
    await expect(imageLabeler.labelImage(file.uri)).resolves.toMatchObject([{ text: 'Cat' }]);
  });

  it('rejects a missing file before it reaches native code', async () => {
    const { uri } = new File(Paths.cache, 'missing.jpg');
    await expect(imageLabeler.labelImage(uri)).rejects.toThrow('does not exist');
    expect(ImageLabeling.label).not.toHaveBeenCalled();
  });
});
