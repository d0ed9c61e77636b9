<resources>
    <string name="app_name">PilatesInstructor</string>
</resources>
