<resources>
    <color name="primary">#A5B4FC</color>
    <color name="background">#0F0B1E</color>
</resources>
