<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" does not disable device-to-device transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="recordings" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="recordings" />
    </device-transfer>
</data-extraction-rules>
