<resources>
    <string name="app_name">Strumleaf</string>
</resources>
