<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 has no end-to-end encrypted backup, so nothing goes into it. -->
<full-backup-content>
    <exclude domain="database" path="." />
    <exclude domain="file" path="." />
    <exclude domain="root" path="." />
    <exclude domain="sharedpref" path="." />
</full-backup-content>
