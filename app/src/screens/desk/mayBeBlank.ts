export {unlessBlank} from '@boxing-club/contract/blank-field';
