import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Root } from '../src/Root';

createRoot(document.getElementById('root')).render(createElement(Root));
