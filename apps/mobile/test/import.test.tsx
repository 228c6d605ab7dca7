import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../src/App';
import { disk, documentPicker } from './files';
import { startServer } from './server';
import { press, startWorkspace } from './whole-app';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const importButton = () => screen.getByRole('button', { name: 'Import 2 threads' });

test('a list is previewed, asked about and imported', async () => {
  const uri = 'file:///cache/DocumentPicker/1';
  const lines = [
    'Aufgabe;Date;Erledigt;Raum',
    'Schlüssel holen;20.1.2037;nein;Keller',
    'Flur streichen;;ja;',
    ';21.1.2037;;',
  ];
  disk.set(uri, lines.join('\r\n'));
  documentPicker.getDocumentAsync.mockResolvedValue({ assets: [{ name: 'umzug.csv', uri }] });
  await render(<App />);
  await startWorkspace(server);
  await press('Settings');
  await press('Import tasks from CSV');
  await press('Choose a file');

  await screen.findByText('It has no subject.');
  expect(importButton()).toBeDisabled();
  await fireEvent.press(screen.getByRole('radio', { name: 'Due date' }));
  await press('Raum: Left out');
  await press(/^Note/);
  await screen.findByText(/Due .*2037 · Raum: Keller$/);
  await waitFor(() => expect(importButton()).toBeEnabled());
  await fireEvent.press(importButton());
  await screen.findByText('2 threads imported');

  await press('Go to Inbox');
  await screen.findByRole('button', { name: /^Schlüssel holen, .*Raum: Keller/ });
  expect(screen.queryByText('Flur streichen')).toBeNull();
}, 120_000);
