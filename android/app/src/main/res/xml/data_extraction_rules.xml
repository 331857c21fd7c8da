<?xml version="1.0" encoding="utf-8"?>
<!-- Notes move with the user to a new phone, and go into a cloud backup only when it is end-to-end encrypted. Sign-in does neither. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="." />
        <include domain="file" path="web/media" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="web/media" />
    </device-transfer>
</data-extraction-rules>
