<!-- allowBackup does not cover device transfers, and Keystore keys cannot be transferred. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
