// Replaces libraries' native code, with the Jest implementations that they publish where they do.
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual('./native-bottom-sheet'))
