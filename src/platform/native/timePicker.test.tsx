import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createDialogTimePicker, createInlineTimePicker } from './timePicker';

const SELECTED_DATE = new Date(2020, 0, 1, 20, 15);

function renderPicker({ Component }) {
  const props = {
    label: 'Kick-off',
    value: { hours: 1, minutes: 30 },
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<Component {...props} />);
  const updateProps = overrides => screen.rerender(<Component {...props} {...overrides} />);
  return { ...props, updateProps };
}

function renderDialogPicker() {
  const dialog = { open: jest.fn(), dismiss: jest.fn() };
  const picker = renderPicker(createDialogTimePicker(dialog));
  return { ...picker, dialog, dialogOptions: dialog.open.mock.lastCall[0] };
}

afterEach(() => jest.useRealTimers());

describe('inline picker', () => {
  it('shows 01:30 on the day when the clock change skips that hour', () => {
    jest.useFakeTimers({ now: Date.UTC(2027, 2, 28, 12) });

    renderPicker(createInlineTimePicker(View));

    expect(screen.getByLabelText('Kick-off').props.value.toTimeString()).toMatch(/^01:30/);
  });

  it('reports the selected time', () => {
    const { onChange } = renderPicker(createInlineTimePicker(View));

    fireEvent(screen.getByLabelText('Kick-off'), 'valueChange', {}, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith({ hours: 20, minutes: 15 });
  });
});

describe('dialog picker', () => {
  it('opens at the current value', () => {
    const { dialogOptions } = renderDialogPicker();

    expect(dialogOptions.value.toTimeString()).toMatch(/^01:30/);
  });

  it('does not reopen when its props change', () => {
    const { dialog, updateProps } = renderDialogPicker();

    updateProps({ value: { hours: 20, minutes: 15 }, onChange: jest.fn() });

    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  it('reports the confirmed time to the latest onChange', () => {
    const { dialogOptions, updateProps } = renderDialogPicker();
    const onChange = jest.fn();
    updateProps({ onChange });

    dialogOptions.onValueChange({}, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith({ hours: 20, minutes: 15 });
  });

  it('calls onClose when a time is confirmed', () => {
    const { dialogOptions, onClose } = renderDialogPicker();

    dialogOptions.onValueChange({}, SELECTED_DATE);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('calls onClose when the dialog is dismissed', () => {
    const { dialogOptions, onClose } = renderDialogPicker();

    dialogOptions.onDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    const { dialog } = renderDialogPicker();

    screen.unmount();

    expect(dialog.dismiss).toHaveBeenCalledWith('time');
  });
});
