<?xml version="1.0" encoding="utf-8"?>
<!-- From API 31, allowBackup="false" stops cloud backups but not device-to-device transfers. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </device-transfer>
</data-extraction-rules>
