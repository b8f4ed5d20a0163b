import { TextInput } from 'react-native';

// BottomSheetTextInput calls currentlyFocusedInput on blur; react-native-web has only its deprecated name.
TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
