import { Pressable, TextInput } from 'react-native';
import { PNG } from '../samples';

const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');
const STROKE = Array.from({ length: 20 }, (_, step) => ({
  x: 10 * step,
  y: 40 * (step % 2),
}));

/** Stand-ins for the controls that need a real screen: one press takes a photo, or signs. */
export function createViews({ looseFile }) {
  return {
    CameraView: ({ onCapture, onClose }) => (
      <>
        <Pressable
          role="button"
          aria-label="Take photo"
          onPress={() => onCapture(looseFile(JPEG, 'photo.jpg').uri)}
        />
        <Pressable role="button" aria-label="Close camera" onPress={onClose} />
      </>
    ),
    SignaturePad: ({ label, onStroke }) => (
      <Pressable
        testID="signature-pad"
        aria-label={label}
        onPress={(event?) =>
          onStroke({
            imageUri: `data:image/png;base64,${PNG.toString('base64')}`,
            strokes: event?.strokes ?? [STROKE],
          })
        }
      />
    ),
    DateInput: ({ label, value, onChange }) => (
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(text || undefined)}
      />
    ),
  };
}
