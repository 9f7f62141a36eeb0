// A yes-or-no question that code can await. Alert.alert does nothing on the web.
import { useEffect, useId, useSyncExternalStore } from "react";
import { useOpeningFocus } from "@/device/dialog-focus";
import { Button } from "./button";
import { Layer } from "./layer";
import { Panel } from "./panel";
import { Text } from "./text";

interface Question {
  title: string;
  message?: string;
  /** Listed under the message, one to a line. */
  details?: string[];
  confirmLabel: string;
  cancelLabel?: string;
  /** Makes cancelling the prominent, first button, and the other one red. */
  destructive?: boolean;
}

interface State {
  asked: (Question & { resolve: (yes: boolean) => void }) | null;
  hosts: string[];
}

let state: State = { asked: null, hosts: [] };
const listeners = new Set<() => void>();

function update(change: Partial<State>) {
  state = { ...state, ...change };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function answer(yes: boolean) {
  state.asked?.resolve(yes);
  update({ asked: null });
}

/** Resolves to false when dismissed in any way, or when another question takes its place. */
export function askToConfirm(question: Question): Promise<boolean> {
  state.asked?.resolve(false);
  return new Promise((resolve) => update({ asked: { ...question, resolve } }));
}

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: "Discard your changes?",
    message: "What you entered here hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });
}

/**
 * Draws the open question. iOS presents a modal only from the one on top, so the root and every
 * overlay hold a host, and the newest draws.
 */
export function ConfirmHost() {
  const id = useId();
  const { asked, hosts } = useSyncExternalStore(subscribe, () => state);

  useEffect(() => {
    update({ hosts: [...state.hosts, id] });
    return () => {
      update({ hosts: state.hosts.filter((host) => host !== id) });
      if (state.hosts.length === 0) answer(false);
    };
  }, [id]);

  return asked && hosts.at(-1) === id ? <Dialog question={asked} /> : null;
}

function Dialog({ question }: { question: Question }) {
  const { title, message, details, confirmLabel, cancelLabel = "Cancel", destructive } = question;
  const wayOut = useOpeningFocus();
  const no = () => answer(false);
  const yes = () => answer(true);
  const buttons = destructive ? (
    <>
      <Button ref={wayOut} label={cancelLabel} onPress={no} />
      <Button label={confirmLabel} kind="danger" onPress={yes} />
    </>
  ) : (
    <>
      <Button label={confirmLabel} onPress={yes} />
      <Button ref={wayOut} label={cancelLabel} kind="secondary" onPress={no} />
    </>
  );
  return (
    <Layer label={title} onClose={no}>
      <Panel title={title} onClose={no} footer={buttons}>
        {message ? <Text muted>{message}</Text> : null}
        {details?.map((line, index) => (
          <Text key={index} variant="strong">
            {line}
          </Text>
        ))}
      </Panel>
    </Layer>
  );
}
