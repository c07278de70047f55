// Must be the first import for Fast Refresh to work in a browser.
import '@expo/metro-runtime';
import { createApp } from '@cocuyo/mobile/createApp';
import { registerRootComponent } from 'expo';
import './preview.css';
import { previewServices } from './previewServices';

registerRootComponent(createApp(previewServices));
