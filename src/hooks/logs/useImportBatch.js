import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useObserved } from "../../contexts/useObserved.js";
import { importBatch } from "../../services/logFileService.js";

/** The picked files, the choices that they are imported with, and what became of each. */
export const useImportBatch = () => {
  const navigation = useNavigation();
  const { onOpen, ...batch } = useObserved(importBatch.state);
  const form = useForm({ defaultValues: { vehicleName: "", isGuest: false, driverName: "" } });
  useEffect(() => importBatch.dismiss, []);

  const open = (sessionId) => {
    if (batch.items.length > 1) return navigation.navigate("SessionSummary", { sessionId });
    navigation.goBack();
    onOpen(sessionId);
  };
  const start = form.handleSubmit(async (choices) => {
    const [{ result } = {}, another] = await importBatch.start(choices);
    const hasNothingToSay = !another && result?.notes?.length === 0;
    if (hasNothingToSay && navigation.isFocused()) open(result.id);
  });

  return { ...batch, control: form.control, start, cancel: importBatch.cancel, open };
};
