// First, because uuid and tweetnacl look for a global `crypto`.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
