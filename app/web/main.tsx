import './configureZod';
import './styles.css';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';

const root = document.getElementById('root');
if (root) createRoot(root).render(<App />);

// Otherwise a browser short of space may drop her unsent edits.
if (isSecureContext) void navigator.storage.persist();
