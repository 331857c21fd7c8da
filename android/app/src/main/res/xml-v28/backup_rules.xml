<?xml version="1.0" encoding="utf-8"?>
<!-- The rules of data_extraction_rules.xml, for Android 9 to 11. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="clientSideEncryption" />
    <include domain="file" path="web/media" requireFlags="clientSideEncryption" />
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="web/media" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
