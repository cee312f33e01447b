import './withoutEval';

import { createRoot } from 'react-dom/client';

import App from '@/App';
import { createRuntime } from '@/runtime/createRuntime';

createRoot(document.querySelector('#root') as Element).render(
  <App runtime={createRuntime()} />,
);
