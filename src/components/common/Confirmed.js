import { useState } from "react";
import { ConfirmModal } from "./ConfirmModal.js";

/** Asks before it runs a mutation. `children` draws the control, given the function that asks. */
export const Confirmed = ({ mutation, input, onDone, children, ...question }) => {
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const onSuccess = () => {
    close();
    onDone?.();
  };
  return (
    <>
      {children(() => setAsking(true))}
      <ConfirmModal
        destructive
        visible={isAsking}
        busy={mutation.isPending}
        onConfirm={() => mutation.mutate(input, { onSuccess })}
        onCancel={close}
        {...question}
      />
    </>
  );
};
