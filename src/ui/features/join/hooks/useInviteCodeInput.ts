import { useState } from 'react';
import { Keyboard } from 'react-native';

import { formatInGroupsOfFour } from '@domain/grouping';
import { isPartialInviteCode, parseInviteCode } from '@domain/inviteCode';

type InviteCodeInput = {
  text: string;
  /** Empty until `text` holds a complete code. */
  code: string;
  isMalformed: boolean;
  changeText: (text: string) => void;
  finishEditing: () => void;
};

export function useInviteCodeInput(initialText: string): InviteCodeInput {
  const [typedText, setTypedText] = useState(initialText);
  const [isEditing, setIsEditing] = useState(false);
  const code = parseInviteCode(typedText);
  const isIncomplete = typedText === '' || (isEditing && isPartialInviteCode(typedText));

  function changeText(text: string): void {
    setTypedText(text);
    setIsEditing(true);
    if (parseInviteCode(text) !== null) {
      // The keyboard would cover the squad card.
      Keyboard.dismiss();
    }
  }

  return {
    text: code === null ? typedText : formatInGroupsOfFour(code),
    code: code ?? '',
    isMalformed: code === null && !isIncomplete,
    changeText,
    finishEditing: () => setIsEditing(false),
  };
}
