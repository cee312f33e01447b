// By path, since the package exports its constants only together with its native module.
export * from '../../../node_modules/react-native-haptic-feedback/src/types';

export const haptics = {
  /** The name of each haptic so far, such as `notificationSuccess`. */
  felt: [] as string[],
  reset() {
    haptics.felt = [];
  },
};

export const trigger = (type: string) => void haptics.felt.push(type);

export default { trigger };
