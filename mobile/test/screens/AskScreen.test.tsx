import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { listAllChatMessages } from '~/db/chatMessages';
import { readDatabase } from '~/db/database';
import type { RootStackParamList } from '~/navigation/routes';
import { AskScreen } from '~/screens/ask/AskScreen';
import { sendQuestion, useChatInputStore } from '~/stores/chat';
import { answerConfirmation } from '~/stores/dialog';
import { useNetworkStore } from '~/stores/network';
import { abortWorkInFlight } from '~/stores/wipeSignal';

import { RED_FOX_FACTS } from '../../../dev/stand-ins/facts';
import { BADGER, RED_FOX } from '../../../dev/stand-ins/taxa';
import { getRequests, setScenario } from '../support/standIns';

const DIET_QUESTION = 'What does it eat?';
const FAILURE_MESSAGE = 'Could not answer, try again';
const [DIET_FACT] = RED_FOX_FACTS.filter(({ topic }) => topic === 'diet');

const Stack = createNativeStackNavigator<RootStackParamList>();

async function renderAskScreen(taxonId = RED_FOX.id) {
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Ask" component={AskScreen} initialParams={{ taxonId }} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await screen.findByLabelText('Your question', {}, { timeout: 30_000 });
}

function typeQuestion(question: string) {
  fireEvent.changeText(screen.getByLabelText('Your question'), question);
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function renderFailedQuestion() {
  setScenario({ askQuestion: { failure: { reason: 'timeout', message: 'Timed out' } } });
  await renderAskScreen();
  typeQuestion(DIET_QUESTION);
  pressButton('Send');
  await screen.findByText(FAILURE_MESSAGE);
  setScenario({});
}

function setWrittenAnswer(text: string, citedFactIds: string[]) {
  setScenario({ askQuestion: { response: { text, citedFactIds, covered: true, quoted: false } } });
}

beforeEach(() => useChatInputStore.setState({}, true));

it('suggests only questions that the Facts can answer', async () => {
  await renderAskScreen();

  expect(screen.getByRole('button', { name: DIET_QUESTION })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'What is its habitat?' })).toBeNull();
});

it('marks a quoted answer and shows its source and licence', async () => {
  await renderAskScreen();

  pressButton(DIET_QUESTION);

  expect(await screen.findByText('Quoted from the sources')).toBeOnTheScreen();
  expect(screen.getByText(`${DIET_FACT.source} · ${DIET_FACT.licence}`)).toBeOnTheScreen();
});

it('marks a written answer and shows the Fact that it cites', async () => {
  setWrittenAnswer('It feeds mainly on mammals and birds.', [DIET_FACT.id]);
  await renderAskScreen();

  pressButton(DIET_QUESTION);

  expect(await screen.findByText('It feeds mainly on mammals and birds.')).toBeOnTheScreen();
  expect(screen.getByText('Written by AI from the sources')).toBeOnTheScreen();
  expect(screen.getByText(DIET_FACT.value)).toBeOnTheScreen();
});

it('reports a failure for an answer that cites an unknown Fact', async () => {
  setWrittenAnswer('It eats cake.', ['ffffffff-0000-4000-8000-000000000000']);
  await renderAskScreen();

  pressButton(DIET_QUESTION);

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('sends one request for a double tap', async () => {
  await renderAskScreen();
  typeQuestion(DIET_QUESTION);

  pressButton('Send');
  pressButton('Send');
  await screen.findByText(DIET_FACT.value);

  expect(getRequests('askQuestion')).toEqual([{ taxonId: RED_FOX.id, question: DIET_QUESTION }]);
});

it('accepts a question of 300 characters', async () => {
  await renderAskScreen();

  typeQuestion('a'.repeat(300));

  expect(screen.getByText('300/300')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

it('disables Send for a question of 301 characters', async () => {
  await renderAskScreen();

  typeQuestion('a'.repeat(301));

  expect(screen.getByText(/301\/300 · Shorten/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('answers a failed question on retry', async () => {
  await renderFailedQuestion();

  pressButton('Try again');

  expect(await screen.findByText(DIET_FACT.value)).toBeOnTheScreen();
});

it('moves a failed question into the input for editing', async () => {
  await renderFailedQuestion();

  pressButton('Edit question');
  await screen.findByText('What would you like to know?');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(DIET_QUESTION);
});

it('keeps a failed question when the screen is reopened', async () => {
  await renderFailedQuestion();

  screen.unmount();
  await renderAskScreen();

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText(DIET_QUESTION)).toBeOnTheScreen();
});

it('shows the history while offline', async () => {
  await sendQuestion(RED_FOX.id, DIET_QUESTION);
  useNetworkStore.setState({ isOnline: false });

  await renderAskScreen();

  expect(await screen.findByText(DIET_FACT.value)).toBeOnTheScreen();
});

it('does not show the history of another taxon', async () => {
  await sendQuestion(RED_FOX.id, DIET_QUESTION);

  await renderAskScreen(BADGER.id);

  expect(screen.getByText('No sourced facts yet')).toBeOnTheScreen();
});

it('clears only the open chat', async () => {
  await sendQuestion(RED_FOX.id, DIET_QUESTION);
  await sendQuestion(BADGER.id, DIET_QUESTION);
  await renderAskScreen();

  pressButton('Clear chat');
  act(() => answerConfirmation(true));
  await screen.findByText('What would you like to know?');

  const messages = await readDatabase(listAllChatMessages);
  expect(messages.map(({ taxonId }) => taxonId)).toEqual([BADGER.id, BADGER.id]);
});

it('keeps nothing of a question that is in flight when everything is deleted', async () => {
  setScenario({ askQuestion: { delayMs: 60_000 } });

  const answerPromise = sendQuestion(RED_FOX.id, DIET_QUESTION);
  abortWorkInFlight();
  await answerPromise;

  expect(await readDatabase(listAllChatMessages)).toEqual([]);
  expect(useChatInputStore.getState()).toEqual({});
});
