<resources>
    <color name="background">#F9FAFB</color>
    <color name="bootsplash_background">#064E3B</color>
    <color name="launcher_background">#064E3B</color>
    <color name="primary">#047857</color>
</resources>
