import { useState } from "react";
import { useTuneSheet } from "../../../hooks/useVehicles";
import { listDraftChanges } from "../../../services/setups/tuneDraft";
import { QueryState } from "../../QueryState";
import { SheetFrame, SheetPage } from "../../SheetModal";
import { AddSettingsPage } from "./AddSettingsPage";
import { SettingEditorPage } from "./SettingEditorPage";
import { SettingListPage } from "./SettingListPage";
import { TunePage } from "./TunePage";

const TUNE_PAGE = { name: "tune" };

/**
 * Edits the vehicle's current setup, and adds, renames or hides its settings. With onRun it also
 * offers "Save and run", which calls onClose and then onRun after the commit.
 */
export const TuneSheetModal = ({ vehicleId, onClose, onRun }) => {
  const query = useTuneSheet(vehicleId);
  const [page, setPage] = useState(TUNE_PAGE);
  const [draft, setDraft] = useState({});
  const [addedKeys, setAddedKeys] = useState([]);
  const [isEditorDirty, setIsEditorDirty] = useState(false);
  const [wasCloseBlocked, setWasCloseBlocked] = useState(false);

  const sheet = query.data;
  const changes = sheet ? listDraftChanges(draft, sheet.vehicle.setup) : [];
  const hasUnsavedInput = page === TUNE_PAGE ? changes.length > 0 : isEditorDirty;
  const isDiscardOffered = wasCloseBlocked && hasUnsavedInput;

  const openPage = (nextPage) => {
    setPage(nextPage);
    setIsEditorDirty(false);
    setWasCloseBlocked(false);
  };
  const leavePage = () => (page === TUNE_PAGE ? onClose() : openPage(page.parent));
  const handleClose = () => (hasUnsavedInput ? setWasCloseBlocked(true) : leavePage());
  const handleOpenEditor = (setting) => openPage({ name: "editor", setting, parent: page });
  const handleAdded = (settings) => {
    setAddedKeys([...addedKeys, ...settings.map(({ key }) => key)]);
    openPage(TUNE_PAGE);
  };

  const renderPage = () => {
    const pageProps = { sheet, onClose: handleClose };
    switch (page.name) {
      case "add":
        return (
          <AddSettingsPage
            {...pageProps}
            onCreate={() => handleOpenEditor(null)}
            onAdded={handleAdded}
          />
        );
      case "list":
        return <SettingListPage {...pageProps} onEdit={handleOpenEditor} />;
      case "editor":
        return (
          <SettingEditorPage
            {...pageProps}
            setting={page.setting}
            isDiscardOffered={isDiscardOffered}
            onDirtyChange={setIsEditorDirty}
            onAdded={handleAdded}
            onLeave={leavePage}
          />
        );
      default:
        return (
          <TunePage
            {...pageProps}
            draft={draft}
            changes={changes}
            addedKeys={addedKeys}
            isDiscardOffered={isDiscardOffered}
            onChangeDraft={setDraft}
            onAddSetting={() => openPage({ name: "add", parent: page })}
            onEditSettings={() => openPage({ name: "list", parent: page })}
            onLeave={leavePage}
            onRun={onRun}
          />
        );
    }
  };

  return (
    <SheetFrame onClose={handleClose}>
      {sheet ? (
        renderPage()
      ) : (
        <SheetPage title="Tune" onClose={onClose}>
          <QueryState query={query} />
        </SheetPage>
      )}
    </SheetFrame>
  );
};
