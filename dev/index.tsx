import { registerRootComponent } from 'expo';

import { PhoneFrame } from './preview/PhoneFrame';
import { createPreviewApp } from './preview/PreviewApp';

const MIN_FRAMED_WIDTH_PX = 820;

const hasRoomForFrame = window.self === window.top && window.innerWidth >= MIN_FRAMED_WIDTH_PX;

registerRootComponent(hasRoomForFrame ? PhoneFrame : createPreviewApp());
