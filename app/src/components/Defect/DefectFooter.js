import { listNewEvidencePhotoIds } from "@stringline/domain/defectRules";
import { createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import { usePhotos } from "../../hooks/usePhotos";
import Footer from "../Screen/Footer";
import Button from "../ui/Button";

/** The next step that this member can take, if there is one. */
export default function DefectFooter({ defect, permissions, actions }) {
  const { addPhotos } = usePhotos();
  const { applyTransition } = actions;

  if (permissions.canReview) {
    return (
      <Footer>
        <Button
          fill
          variant="secondary"
          label="Send back"
          onPress={() => applyTransition("sendBack")}
        />
        <Button
          fill
          variant="success"
          icon="checkmark"
          label="Close defect"
          onPress={() => applyTransition("close")}
        />
      </Footer>
    );
  }
  if (permissions.canSendForReview) {
    const hasEvidence = listNewEvidencePhotoIds(defect).length > 0;
    const hint = `Add a ${defect.evidencePhotoIds.length > 0 ? "new " : ""}photo of the finished work first.`;
    return (
      <Footer hint={hasEvidence ? undefined : hint}>
        <Button
          fill
          variant={hasEvidence ? "secondary" : "primary"}
          icon="camera-outline"
          label="Add photo"
          onPress={() => addPhotos(createEvidenceOwnerRef(defect.id))}
        />
        <Button
          fill
          label="Send for review"
          disabled={!hasEvidence}
          onPress={() => applyTransition("sendForReview")}
        />
      </Footer>
    );
  }
  if (permissions.canAssign) {
    return (
      <Footer>
        {permissions.canStart && (
          <Button
            fill
            variant="secondary"
            label="Start work"
            onPress={() => applyTransition("start")}
          />
        )}
        <Button fill icon="person-outline" label="Assign" onPress={actions.assignContractor} />
      </Footer>
    );
  }
  if (!permissions.canStart) return null;
  return (
    <Footer>
      {permissions.canDispute && (
        <Button fill variant="secondary" label="Not my work" onPress={actions.disputeAssignment} />
      )}
      <Button
        fill
        icon="hammer-outline"
        label="Start work"
        onPress={() => applyTransition("start")}
      />
    </Footer>
  );
}
