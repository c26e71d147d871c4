<!-- The same values as src/constants/theme.ts. -->
<resources>
    <color name="brand">#4F46E5</color>
    <color name="primary">#4F46E5</color>
    <color name="background">#F5F3FF</color>
</resources>
