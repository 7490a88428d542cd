import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAddDevice } from "../../hooks/devices/useAddDevice.js";
import { AppText, Banner, ListRow, Section } from "../common/index.js";
import { BluetoothScan } from "./BluetoothScan.js";
import { DeviceFormModal, SaveError } from "./DeviceFormModal.js";
import { PairedDevices } from "./PairedDevices.js";

/** Every way to add a device of one type. */
export const ConnectionChoices = ({ type }) => {
  const { t } = useTranslation("devices");
  const { canScan, classic, wifiProtocols, simulators, adding, addFound, addWifi, addSimulator } =
    useAddDevice(type);
  const [openForm, setOpenForm] = useState(null);
  const showForm = (protocol) => {
    adding.reset();
    setOpenForm(protocol);
  };

  return (
    <>
      {!openForm && <SaveError error={adding.error} />}
      {simulators.length > 0 && (
        <Section title={t("transports.simulated")}>
          <AppText variant="secondary">{t("simulator.why")}</AppText>
          {simulators.map(({ id, variant, label }) => (
            <ListRow
              key={label}
              icon="flask-outline"
              tone="warning"
              title={t("simulator.name", { label })}
              disabled={adding.isPending}
              onPress={() => addSimulator(id, variant)}
            />
          ))}
        </Section>
      )}
      {wifiProtocols.length > 0 && (
        <Section title={t("transports.wifi")}>
          {wifiProtocols.map(({ id, label }) => (
            <Fragment key={id}>
              <ListRow
                icon="wifi"
                title={t("overWifi", { label })}
                subtitle={t(`wifiHints.${id}`)}
                onPress={() => showForm(id)}
              />
              <DeviceFormModal
                visible={openForm === id}
                title={t("overWifi", { label })}
                protocol={id}
                saving={adding}
                onSave={(values) => addWifi(id, values)}
                onClose={() => showForm(null)}
              />
            </Fragment>
          ))}
        </Section>
      )}
      {classic === "offered" && <PairedDevices type={type} onChoose={addFound} />}
      {canScan && <BluetoothScan type={type} onChoose={addFound} />}
      {classic === "missing" && <Banner tone="neutral" message={t(`classic.instead.${type}`)} />}
      <Banner tone="neutral" message={t(`types.${type}.note`)} />
    </>
  );
};
