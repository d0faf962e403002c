// Icons are imported one by one: the package's index adds 4 MB of bytecode.
declare module 'iconsax-react-native/dist/esm/*' {
  import type {Icon} from 'iconsax-react-native';

  const icon: Icon;
  export default icon;
}
