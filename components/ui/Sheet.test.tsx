import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useDialog } from '@/context/DialogContext';
import { createI18n } from '@/locales/i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';
import { UiProvider } from './UiProvider';

const i18n = createI18n('en');

function DialogButton({ label }: { label: string }) {
  const showDialog = useDialog();
  return <Button label={label} onPress={() => showDialog({ title: 'Question', actions: [] })} />;
}

function StackedSheets({ openCount }: { openCount: number }) {
  return (
    <I18nextProvider i18n={i18n}>
      <UiProvider>
        <DialogButton label="On the screen" />
        {['first', 'second'].map((name, index) => (
          <Sheet key={name} isOpen={index < openCount} onClose={() => undefined}>
            <SheetContent title={`The ${name} sheet`}>
              <DialogButton label={`In the ${name} sheet`} />
            </SheetContent>
          </Sheet>
        ))}
      </UiProvider>
    </I18nextProvider>
  );
}

function listReachableButtons() {
  return screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
}

test('a screen reader reaches only the front one of two open sheets', () => {
  render(<StackedSheets openCount={2} />);

  expect(listReachableButtons()).toEqual(['Close', 'In the second sheet']);
});

test('a screen reader reaches the screen again when its sheet closes', () => {
  render(<StackedSheets openCount={1} />);

  screen.rerender(<StackedSheets openCount={0} />);

  expect(listReachableButtons()).toContain('On the screen');
});

test('a screen reader reaches only the dialog over a sheet', async () => {
  render(<StackedSheets openCount={1} />);

  fireEvent.press(screen.getByRole('button', { name: 'In the first sheet' }));
  await screen.findByText('Question');

  expect(listReachableButtons()).toEqual(['Cancel']);
});

test('opening a sheet dismisses the keyboard of the screen behind it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  render(<StackedSheets openCount={0} />);

  screen.rerender(<StackedSheets openCount={1} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("a sheet's content ends above the keyboard as soon as that starts to open", () => {
  const addListener = jest.mocked(KeyboardEvents.addListener);
  render(<StackedSheets openCount={1} />);
  const [, emitWillShow] = addListener.mock.calls.findLast(([name]) => name === 'keyboardWillShow');

  act(() => emitWillShow({ height: 300 }));

  expect(screen.getByLabelText('The first sheet')).toHaveStyle({ paddingBottom: 300 });
});
